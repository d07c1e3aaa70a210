const { getDefaultConfig } = require('expo/metro-config');

const { projectRoot, transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [projectRoot];
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
