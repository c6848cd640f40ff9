const { expo } = require("../app.json");

// Asset paths are relative to the project directory, which is dev/ here.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
