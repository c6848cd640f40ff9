// Metro applies this preset by default. jest-expo's platform presets need it declared.
module.exports = { presets: ["babel-preset-expo"] };
