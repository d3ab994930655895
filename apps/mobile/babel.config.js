module.exports = {
    presets: [
        ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
        'nativewind/babel',
    ],
    // Jest cannot run import(), with which screens are loaded.
    env: { test: { plugins: ['dynamic-import-node'] } },
};
