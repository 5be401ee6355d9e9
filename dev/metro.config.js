module.exports = require("./browser.config")(__dirname);
