const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro reads gesture-handler's src/. Its compiled lib/ has no worklets and logs warnings.
const PACKAGE_NAME = 'react-native-gesture-handler';
const SOURCE_PATHS = new Map([
  [PACKAGE_NAME, `${PACKAGE_NAME}/src`],
  [`${PACKAGE_NAME}/jest-utils`, `${PACKAGE_NAME}/src/jestUtils`],
  [`${PACKAGE_NAME}/ReanimatedSwipeable`, `${PACKAGE_NAME}/src/components/ReanimatedSwipeable`],
]);

module.exports = (request, options) =>
  resolveWithWorklets(SOURCE_PATHS.get(request) ?? request, options);
