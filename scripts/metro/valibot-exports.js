// Metro bundles every export of a module, and valibot is one module of some 300 exports. This
// Babel plugin removes those that the app does not use, with their code. That is safe because
// valibot declares itself free of side effects.
const fs = require('node:fs');
const path = require('node:path');
const { parseSync, traverse } = require('@babel/core');
const { ROOT } = require('../native/project');

const APP_FOLDERS = ['src', 'protocol'];

/** The names that this TypeScript source takes from valibot at run time. */
function valibotNamesIn(source, filename) {
  const plugins = filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'];
  const ast = parseSync(source, { babelrc: false, configFile: false, parserOpts: { plugins } });
  const names = [];
  const fromValibot = ({ parent }) => parent.source?.value === 'valibot';
  const refuse = () => {
    throw new Error(`${filename}: use valibot's exports by name, as in v.string().`);
  };

  traverse(ast, {
    'ImportSpecifier|ExportSpecifier'(specifier) {
      if (fromValibot(specifier)) {
        names.push((specifier.node.imported ?? specifier.node.local).name);
      }
    },
    'ExportAllDeclaration|ExportNamespaceSpecifier'(reexport) {
      if (reexport.node.source?.value === 'valibot' || fromValibot(reexport)) {
        refuse();
      }
    },
    ImportNamespaceSpecifier(specifier) {
      if (!fromValibot(specifier)) {
        return;
      }
      const { referencePaths } = specifier.scope.getBinding(specifier.node.local.name);
      for (const { parentPath: use } of referencePaths) {
        if (use.isMemberExpression({ computed: false })) {
          names.push(use.node.property.name);
        } else if (!use.isTSQualifiedName() && !use.isTSTypeQuery()) {
          refuse();
        }
      }
    },
  });
  return names;
}

function usedValibotExports() {
  const names = APP_FOLDERS.flatMap(folder =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter(file => /\.tsx?$/.test(file))
      .map(file => path.join(ROOT, folder, file)),
  ).flatMap(file => {
    const source = fs.readFileSync(file, 'utf8');
    return source.includes('valibot') ? valibotNamesIn(source, file) : [];
  });
  return [...new Set(names)].sort();
}

function removeUnreferencedCode(scope) {
  scope.crawl();
  // Each schema function names itself, which is no reason to keep it.
  const unreferenced = Object.values(scope.bindings).filter(
    binding =>
      binding.constant && binding.referencePaths.every(use => use.isDescendant(binding.path)),
  );
  if (unreferenced.length > 0) {
    unreferenced.forEach(binding => binding.path.remove());
    removeUnreferencedCode(scope);
  }
}

const removeUnusedExports = () => ({
  visitor: {
    Program(program) {
      const used = usedValibotExports();
      program.traverse({
        ExportSpecifier(specifier) {
          if (!used.includes(specifier.node.exported.name)) {
            specifier.remove();
          }
        },
      });
      removeUnreferencedCode(program.scope);
    },
  },
});

module.exports = { removeUnusedExports, usedValibotExports, valibotNamesIn };
