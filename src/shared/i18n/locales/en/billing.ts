export const billing = {
  errors: {},
};
