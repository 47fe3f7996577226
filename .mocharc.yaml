# Workers go from file to file, so the server's code is loaded three times in all.
parallel: true
# Each file opens its own pool, and PostgreSQL allows 100 connections by default.
jobs: 3
require: test/support/hooks.js
# This only bounds a failure. The longest step is the first export of the bundles.
timeout: 15m
slow: 10s
