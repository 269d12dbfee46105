export const content = {
  errors: {},
};
