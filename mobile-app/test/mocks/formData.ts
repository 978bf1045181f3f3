// A phone's FormData, unlike Node's, takes a file by its address. It must be in place before axios loads.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
