module.exports = function stopApi() {
  globalThis.standInApi.kill();
};
