/** Jest cannot run `import()`, so in tests it becomes a `require` inside a promise. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});

module.exports = { presets: ['babel-preset-expo'], env: { test: { plugins: [importAsRequire] } } };
