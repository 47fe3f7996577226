#!/bin/bash
# Usage: note-deletions.sh FILE, with the server's settings in the environment.
# Keeps the id and time of each deletion request outside the database, for finish-restore. It only ever adds
# lines, so a restored database cannot shorten it.
set -euo pipefail
umask 077
ledger=${1:?Name the ledger file}

touch "$ledger"
psql "$DATABASE_URL" -XAtF, -c "
    SELECT member_id, to_char(requested_at AT TIME ZONE 'UTC', 'YYYY-MM-DD\"T\"HH24:MI:SS\"Z\"')
    FROM deletion_requests" | sort -u - "$ledger" >"$ledger.new"
mv "$ledger.new" "$ledger"
