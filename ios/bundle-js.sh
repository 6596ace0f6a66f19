#!/bin/sh
# Xcode's bundling phase. `npm run build` checks the address too, but Product > Archive bypasses it.
set -e

if [ "$CONFIGURATION" = Release ]; then
  case "$SMART_COMPANION_URL" in
    https://[!/]*) ;;
    *)
      echo "error: Set SMART_COMPANION_URL to the backend's https:// address." >&2
      exit 1
      ;;
  esac
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
