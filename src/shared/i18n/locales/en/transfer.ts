export const transfer = {
  errors: {},
};
