module.exports = {
  ...require('../tailwind.config'),
  content: ['../src/**/*.tsx', './fakes/**/*.tsx'],
};
