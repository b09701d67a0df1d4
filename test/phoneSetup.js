// Stand-ins for the native modules that Jest cannot load.
