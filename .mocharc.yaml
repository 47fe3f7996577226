require: test/support/hooks.js
# This only bounds a failure. The longest step is the first export of the bundles.
timeout: 20m
slow: 10s
# Mocha would ignore a stray rejection, which ends a real server.
node-option: [unhandled-rejections=strict]
