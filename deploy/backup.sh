#!/bin/bash
# Usage: backup.sh FOLDER, with the server's settings in the environment.
# Each backup's name says when it must go: after 14 days, or sooner if it holds a member who has asked to be
# deleted. Run daily, this leaves nothing of them 30 days after they asked.
set -euo pipefail
shopt -s nullglob
umask 077
folder=${1:?Name the folder that holds the backups}
now=$(date -u +%Y%m%dT%H%M%S)

# First, so that old backups go even on a night when the new one fails.
for backup in "$folder"/*-until-*; do
    if [[ ${backup##*-until-} < $now ]]; then rm -r "$backup"; fi
done

expiry=$(psql "$DATABASE_URL" -XAtc "
    SELECT to_char(
        least(now() + interval '14 days', min(requested_at) + interval '29 days') AT TIME ZONE 'UTC',
        'YYYYMMDD\"T\"HH24MISS'
    ) FROM deletion_requests WHERE state = 'pending'")
name=$now-until-$expiry
unfinished=$folder/unfinished-$name
mkdir "$unfinished"

# The database comes before the photos, so that every photo it names is already there.
pg_dump "$DATABASE_URL" --format=custom --file="$unfinished/database.dump"
if [[ -d $PHOTO_STORE ]]; then
    # tar exits with 1 when photos come or go while it reads.
    tar -C "$PHOTO_STORE" -cf "$unfinished/photos.tar" . || [[ $? == 1 ]]
fi
mv "$unfinished" "$folder/$name"
