const { getDefaultConfig } = require('expo/metro-config');
const { requireHttpsUrl } = require('./src/services/apiUrl');

// Fails the release build here, instead of the app at launch. dev/ has its own Metro configuration.
requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = getDefaultConfig(__dirname);
