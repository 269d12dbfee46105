export const overview = {
  errors: {},
};
