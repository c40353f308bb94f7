#!/usr/bin/env bash
# Installs the package outside the checkout, from a tarball and from a git URL (so, the last commit), and takes a test on each.
set -euo pipefail
checkout=$PWD
scratch=$(mktemp -d)
trap 'rm -rf "$scratch"' EXIT

npm pack --silent --pack-destination "$scratch" >/dev/null
for source in "$scratch"/*.tgz "git+file://$checkout"; do
  echo "Installing $source"
  home=$(mktemp -d -p "$scratch")
  (cd "$home" && echo '{}' >package.json && npm install --no-audit --no-fund --loglevel=error "$source")
  INSTALLED_IN=$home playwright test --config e2e/playwright.config.ts
done
