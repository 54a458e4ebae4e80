#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server (Debian's) on a free loopback port.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && "${owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres_tool pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
postgres_tool initdb -U postgres -A trust -E UTF8 --locale=C.UTF-8
postgres_tool pg_ctl start -l "$folder/log" -o "-p $port -k $folder -c listen_addresses=127.0.0.1"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
