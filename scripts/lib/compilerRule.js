const { transformSync } = require('@babel/core');

/**
 * An ESLint rule that reports each component or hook that the React Compiler skips, which a build
 * does in silence. It runs the build's own compiler: the hooks plugin embeds another version.
 * @type {import('eslint').Rule.RuleModule}
 */
module.exports = {
  create: (context) => ({
    Program(program) {
      /** @type {import('babel-plugin-react-compiler').Logger['logEvent']} */
      function logEvent(_file, event) {
        if (!['CompileError', 'CompileSkip', 'PipelineError'].includes(event.kind)) return;
        const reason = event.detail?.reason ?? event.reason ?? event.data;
        context.report({
          loc: (event.fnLoc ?? program.loc).start,
          message: `The React Compiler skips this function: ${reason}`,
        });
      }

      transformSync(context.sourceCode.text, {
        filename: context.filename,
        configFile: false,
        code: false,
        parserOpts: { plugins: ['typescript', ...(context.filename.endsWith('x') ? ['jsx'] : [])] },
        plugins: [['babel-plugin-react-compiler', { logger: { logEvent } }]],
      });
    },
  }),
};
