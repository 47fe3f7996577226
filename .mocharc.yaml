require: test/support/hooks.js
# This only bounds a failure. The longest step is the first export of the bundles.
timeout: 20m
slow: 10s
