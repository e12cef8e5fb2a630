/** Checks that each native source belongs to a target and that each TurboModule is registered. */
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { difference } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../package.json';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';
const REACT_PACKAGE_PATH = `${KOTLIN_DIRECTORY}/app/ironsage/IronsagePackage.kt`;
/** Swift Package Manager compiles every file in a target's directory. */
const SWIFT_PACKAGE_SOURCE =
  /^ios\/IronsageKit\/(Package\.swift$|Sources\/IronsageKit\/|Tests\/IronsageKitTests\/)/;

function listFiles(...patterns: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, ...patterns], { encoding: 'utf8' })
    .split('\n')
    .filter(existsSync);
}

function listXcodeErrors(): string[] {
  const { rootObject } = XcodeProject.open(path.resolve('ios/Ironsage.xcodeproj/project.pbxproj'));
  const targetFiles = rootObject.props.targets
    .filter(target => PBXNativeTarget.is(target))
    .flatMap(target => [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()])
    .flatMap(phase => phase.props.files.map(({ props }) => props.fileRef))
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative('.', reference.getRealPath()));
  const sources = listFiles('*.swift', '*.m', '*.mm').filter(
    file => !SWIFT_PACKAGE_SOURCE.test(file),
  );
  return [
    ...difference(sources, targetFiles).map(file => `${file} belongs to no Xcode target`),
    ...targetFiles
      .filter(file => !existsSync(file))
      .map(file => `${file} belongs to an Xcode target but does not exist`),
  ];
}

function listGradleErrors(): string[] {
  return listFiles('*.kt')
    .filter(file => !file.startsWith(`${KOTLIN_DIRECTORY}/`))
    .map(file => `${file} is outside the source set ${KOTLIN_DIRECTORY}`);
}

function listRegistrationErrors(): string[] {
  const iosClassNames: string[] = Object.values(codegenConfig.ios.modulesProvider);
  const reactPackage = readFileSync(REACT_PACKAGE_PATH, 'utf8');
  return [
    ...listFiles('*Module.mm')
      .filter(file => !iosClassNames.includes(path.parse(file).name))
      .map(file => `${file} is not in codegenConfig.ios.modulesProvider of package.json`),
    ...listFiles('*Module.kt')
      .filter(file => !reactPackage.includes(`::${path.parse(file).name}`))
      .map(file => `${file} is not in ${REACT_PACKAGE_PATH}`),
  ];
}

const errors = [...listXcodeErrors(), ...listGradleErrors(), ...listRegistrationErrors()];
if (errors.length > 0) {
  throw new Error(`The native projects are incomplete:\n${errors.join('\n')}`);
}
