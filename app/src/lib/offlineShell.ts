// A phone holds the app's own files already; only the web build has to keep them.
export {};
