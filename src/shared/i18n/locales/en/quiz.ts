export const quiz = {
  errors: {},
};
