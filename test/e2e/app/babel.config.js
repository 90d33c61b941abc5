module.exports = require('@seatfolk/mobile-app/babel.config');
