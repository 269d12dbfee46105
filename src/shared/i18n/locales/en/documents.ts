export const documents = {
  errors: {},
};
