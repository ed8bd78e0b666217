/**
 * Parses the native files that can be checked without a phone SDK. It resolves no imports or types.
 * It needs `ktlint`, `ruby` and `groovy` on PATH.
 */
import { execFileSync } from 'node:child_process';

/** Stops before class resolution, which would need the Gradle plugins. */
const PARSE_GROOVY_FILES = `
  import org.codehaus.groovy.control.*
  for (path in args) {
    def unit = new CompilationUnit()
    unit.addSource(new File(path))
    unit.compile(Phases.CONVERSION)
  }
`;

function listTrackedFiles(...patterns: string[]): string[] {
  return execFileSync('git', ['ls-files', ...patterns], { encoding: 'utf8' })
    .trim()
    .split('\n');
}

function runChecker(command: string, options: string[], paths: string[]): void {
  console.log(`${command}: ${paths.join(' ')}`);
  execFileSync(command, [...options, ...paths], { stdio: 'inherit' });
}

runChecker('ktlint', ['--relative'], listTrackedFiles('*.kt'));
runChecker('groovy', ['-e', PARSE_GROOVY_FILES], listTrackedFiles('*.gradle'));
// These two check only their first argument.
for (const path of listTrackedFiles('*.podspec', 'ios/Podfile', 'Gemfile'))
  runChecker('ruby', ['-c'], [path]);
for (const path of listTrackedFiles('ios/*.sh')) runChecker('bash', ['-n'], [path]);
