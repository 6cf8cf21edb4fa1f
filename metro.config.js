module.exports = require('./scripts/metro-config').createMetroConfig(__dirname);
