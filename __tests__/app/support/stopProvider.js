module.exports = async () => global.provider.disconnect();
