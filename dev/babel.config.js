module.exports = { presets: ['babel-preset-expo'], inputSourceMap: false };
