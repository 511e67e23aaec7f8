import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// No compiler compares a module's TypeScript interface with its Kotlin or Swift definition.

function findAll(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]).sort();
}

/** Lists functions as "name/parameterCount". Every parameter has one type annotation. */
function findFunctions(source, pattern) {
  return [...source.matchAll(pattern)]
    .map(([, name, parameters]) => `${name}/${parameters.match(/: (?!Promise)/g)?.length ?? 0}`)
    .sort();
}

it.each(['backup-exclusion', 'double-tap', 'launcher-shortcut', 'rest-timer', 'watch-hardware'])(
  'declares in TypeScript what the native %s module defines',
  (moduleName) => {
    const directory = path.join('modules', moduleName);
    const nativePath = readdirSync(directory, { recursive: true }).find((name) =>
      /Module\.(kt|swift)$/.test(name),
    );
    const nativeSource = readFileSync(path.join(directory, nativePath), 'utf8');
    const typeScriptSource = readFileSync(path.join(directory, 'index.ts'), 'utf8');

    expect({
      name: findAll(typeScriptSource, /NativeModule<\w+>\('(\w+)'\)/g),
      constants: findAll(typeScriptSource, /readonly (\w+):/g),
      events: findAll(typeScriptSource, /eventName: '(\w+)'/g),
      eventFields: findAll(typeScriptSource, /\(event: \{ (\w+):/g),
      functions: findFunctions(typeScriptSource, /(\w+)\((.*)\): Promise</g),
    }).toEqual({
      name: [/ Name\("(\w+)"\)/.exec(nativeSource)![1]],
      constants: findAll(nativeSource, /Constant\("(\w+)"\)/g),
      events: findAll(nativeSource, /EVENT_NAME = "(\w+)"/g),
      eventFields: findAll(nativeSource, /mapOf\("(\w+)"/g),
      functions: findFunctions(nativeSource, /AsyncFunction(?:<\w+>)?\("(\w+)"\) \{(.*)/g),
    });
  },
);
