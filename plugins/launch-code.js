// Makes a function from plugins/native run at launch, before React Native starts.
const fs = require('node:fs');
const path = require('node:path');
const { CodeGenerator, withAppDelegate, withMainApplication } = require('expo/config-plugins');

const nativeSource = (fileName) => fs.readFileSync(path.join(__dirname, 'native', fileName), 'utf8');

// mergeContents throws on a missing anchor, so a changed template cannot drop the code unnoticed.
function insert(file, { tag, code, anchor, offset = 0 }) {
  const merge = { src: file.contents, newSrc: code, tag, anchor, offset, comment: '//' };
  file.contents = CodeGenerator.mergeContents(merge).contents;
}

const withSwiftAtLaunch = (config, functionName) =>
  withAppDelegate(config, (mod) => {
    insert(mod.modResults, {
      tag: `define-${functionName}`,
      code: nativeSource(`${functionName}.swift`),
      anchor: /^@main/,
    });
    insert(mod.modResults, {
      tag: `call-${functionName}`,
      code: `    ${functionName}()`,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
    });
    return mod;
  });

const withKotlinAtLaunch = (config, functionName) =>
  withMainApplication(config, (mod) => {
    // Placed right after the template's imports, the file's own imports are still legal.
    insert(mod.modResults, {
      tag: `define-${functionName}`,
      code: nativeSource(`${functionName}.kt`),
      anchor: /^class MainApplication/,
    });
    insert(mod.modResults, {
      tag: `call-${functionName}`,
      code: `    ${functionName}()`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
    });
    return mod;
  });

module.exports = { withKotlinAtLaunch, withSwiftAtLaunch };
