#!/bin/sh
# A build phase. Only debug builds may use plain HTTP, to reach Metro and `npm start`.
set -e

case "$CONFIGURATION" in Debug*) exit 0 ;; esac

if ! grep -qxF "API_URL=https://$PASSKEY_DOMAIN" "$SRCROOT/../.env.$FLAVOUR"; then
  echo "error: API_URL in .env.$FLAVOUR must be https:// and the flavour's PASSKEY_DOMAIN ($PASSKEY_DOMAIN)" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
