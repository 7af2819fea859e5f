/* eslint-env jest */
const { cleanupAsync } = require('@testing-library/react-native/pure');

// The library's own clean-up first waits one turn of the event loop. A timer or a reply that is due
// would then update the screens outside `act`.
afterEach(cleanupAsync);
