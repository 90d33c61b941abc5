// Metro assumes this preset; jest has to be told.
module.exports = { presets: ['babel-preset-expo'] };
