export const teams = {
  errors: {},
};
