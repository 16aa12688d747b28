import { rmSync } from 'node:fs';
import { hermesAvailable, NO_HERMES } from '../../bench/harness/hermes';
import { buildFolder } from '../../bench/harness/paths';
import {
  checkBytecode,
  checkDesktopBundle,
  checkDevBundle,
  checkReleaseBundle,
} from './bundles';
import { checkKotlinModules, checkObjCModules, runCodegen } from './codegen';
import { checkDocumentTypes, checkStatusBarAppearance } from './infoPlist';
import {
  checkAndroidProject,
  checkConfigurationChanges,
  checkDebugManifests,
  checkModalControllerName,
  checkPredictiveBackDisabled,
  checkXcodeProject,
} from './projects';
import { checkSameBytes } from './sameBytes';
import { checkKotlinSyntax, checkSwiftSyntax } from './syntax';

interface Check {
  name: string;
  run: () => unknown;
  needsHermes?: boolean;
}

const CHECKS: Check[] = [
  { name: 'Kotlin syntax', run: checkKotlinSyntax },
  { name: 'Swift syntax', run: checkSwiftSyntax },
  { name: 'codegen', run: runCodegen },
  { name: 'Kotlin methods match codegen', run: checkKotlinModules },
  { name: 'iOS methods match codegen and Swift', run: checkObjCModules },
  { name: 'Android project', run: checkAndroidProject },
  { name: 'Android configuration changes', run: checkConfigurationChanges },
  { name: 'Android predictive back is off', run: checkPredictiveBackDisabled },
  { name: 'Android debug builds can reach Metro', run: checkDebugManifests },
  { name: 'Xcode project', run: checkXcodeProject },
  { name: 'modal controller’s class name', run: checkModalControllerName },
  { name: 'iOS status bar appearance', run: checkStatusBarAppearance },
  { name: 'iOS document types', run: checkDocumentTypes },
  ...['ios', 'android'].flatMap(platform => [
    {
      name: `${platform} release bundle holds only phone code`,
      run: () => checkReleaseBundle(platform),
    },
    {
      name: `${platform} bytecode`,
      run: () => checkBytecode(platform),
      needsHermes: true,
    },
  ]),
  { name: 'desktop bundle holds only shipped code', run: checkDesktopBundle },
  { name: 'dev entry bundles', run: checkDevBundle },
  {
    name: 'Hermes and Node give the same bytes',
    run: checkSameBytes,
    needsHermes: true,
  },
];

async function main() {
  rmSync(buildFolder('phone'), { recursive: true });
  for (const { name, run, needsHermes } of CHECKS) {
    if (needsHermes && !hermesAvailable) {
      console.log(`skipped  ${name}: ${NO_HERMES}`);
      continue;
    }
    try {
      await run();
      console.log(`ok       ${name}`);
    } catch (error) {
      console.error(`FAILED   ${name}\n${error}\n`);
      process.exitCode = 1;
    }
  }
}

main();
