import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findSyntaxError } from './findSyntaxError.mjs';
import { APP_DIRECTORY, runReactNativeCli } from './toolchain.mjs';

const MODULE_DIRECTORY = 'modules/kiosk-native';
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/com/formkiosk/kiosknative`;
const CODEGEN_DIRECTORY = 'dist/codegen';
const JAVA_SPEC_DIRECTORY = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_PROVIDERS_PATH = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/RCTModuleProviders.mm`;

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function assertFileContains(relativePath, expectedText) {
  assert.ok(
    readAppFile(relativePath).includes(expectedText),
    `Text not found: path=${relativePath}, expectedText=${expectedText}`,
  );
}

function checkSyntax() {
  // Tracked files exclude Pods and build output.
  const trackedPaths = execFileSync('git', ['ls-files', 'android', 'ios', MODULE_DIRECTORY], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
  for (const relativePath of trackedPaths.trim().split('\n')) {
    const syntaxError = findSyntaxError(path.extname(relativePath), readAppFile(relativePath));
    assert.ok(syntaxError === undefined, `Syntax error: path=${relativePath}, ${syntaxError}`);
  }
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNativeCli(['config']));
  assert.ok(dependencies['kiosk-native'], 'Autolinking did not find kiosk-native');
  for (const platform of ['ios', 'android']) {
    for (const { name, platforms } of Object.values(dependencies)) {
      assert.ok(platforms[platform], `Package is not linked: name=${name}, platform=${platform}`);
    }
  }
}

/** Compares method names as text. Only the platforms' compilers can check the signatures. */
function checkTurboModules() {
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);
  const { codegenConfig } = JSON.parse(readAppFile(`${MODULE_DIRECTORY}/package.json`));
  for (const [moduleName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
    assertFileContains(IOS_PROVIDERS_PATH, className);
    const javaSpec = readAppFile(`${JAVA_SPEC_DIRECTORY}/Native${moduleName}Spec.java`);
    for (const [, methodName] of javaSpec.matchAll(/abstract \w+ (\w+)\(/g)) {
      assertFileContains(`${KOTLIN_DIRECTORY}/${className}.kt`, `override fun ${methodName}(`);
      assertFileContains(`${MODULE_DIRECTORY}/ios/${className}.mm`, `- (void)${methodName}`);
    }
  }
}

/** Android packages the whole directory, but iOS needs two entries for each file. */
function checkFonts() {
  const fileNames = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts'));
  for (const fontFileName of fileNames.filter((fileName) => fileName.endsWith('.ttf'))) {
    assertFileContains('ios/FormKiosk/Info.plist', `<string>${fontFileName}</string>`);
    assertFileContains('ios/FormKiosk.xcodeproj/project.pbxproj', `${fontFileName} in Resources`);
  }
}

checkSyntax();
checkFonts();
checkAutolinking();
checkTurboModules();
console.log('Checked native syntax, fonts, autolinking and codegen. Native code was not compiled.');
