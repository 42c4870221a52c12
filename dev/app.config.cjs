const { expo } = require("../mobile/app.json");

module.exports = { ...expo, slug: `${expo.slug}-dev` };
