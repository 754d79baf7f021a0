// Babel for the phone's bundles and for Jest.
const { apiBaseUrl } = require('./buildSettings');

const TEST_BACKEND = 'https://backend.test';

/** Writes the backend's address in; no other setting has a way into a bundle. */
function inlineApiBaseUrl({ types }, { url }) {
  return {
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__API_BASE_URL__')
          path.replaceWith(types.stringLiteral(url));
      },
    },
  };
}

module.exports = api => {
  const url = api.env('test')
    ? TEST_BACKEND
    : apiBaseUrl({ release: api.env('production') });
  return {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must be last.
    plugins: [[inlineApiBaseUrl, { url }], 'react-native-worklets/plugin'],
  };
};
