/** Replaces `process.env.TILLSIGHT_API_URL` with its value. A release bundle fails unless that is an HTTPS URL. */
function inlineApiUrl(babel) {
  const apiUrl = process.env.TILLSIGHT_API_URL ?? '';
  const isRelease = babel.env('production');
  return {
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern('process.env.TILLSIGHT_API_URL')) return;
        if (isRelease && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
          throw new Error(`TILLSIGHT_API_URL must be an https:// URL in a release build, got "${apiUrl}".`);
        }
        path.replaceWith(babel.types.stringLiteral(apiUrl));
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', { cwd: 'babelrc', alias: { '@': './app' } }], inlineApiUrl],
};
