// Runs before the Expo preset, which replaces FormData with one that Node cannot send.

global.NodeFormData = FormData;
