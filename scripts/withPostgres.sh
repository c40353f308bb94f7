#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback. Needs Debian's postgresql package.
# With --serve in place of a command, it prints the address and obeys `crash` and `start` lines until its input closes.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
[ -x "$bin/initdb" ] || { echo 'PostgreSQL was not found. Install it with: apt-get install postgresql' >&2; exit 1; }

dir=$(mktemp -d)
as=()
if [ "$(id -u)" = 0 ]; then # PostgreSQL refuses to run as root.
  chown postgres "$dir"
  as=(runuser -u postgres --)
fi
pg() { (cd "$dir" && "${as[@]}" "$bin/$1" -D "$dir/data" "${@:2}" >/dev/null); }
trap 'pg pg_ctl stop -m immediate 2>/dev/null || true; rm -rf "$dir"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$dir/password"
pg initdb -U postgres -A scram-sha-256 --pwfile "$dir/password" -E UTF8 --no-locale --no-sync
start() { pg pg_ctl start -w -l "$dir/log" -o "-p $port -h 127.0.0.1 -k '' -c max_connections=300 -c fsync=off"; }
start

export TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres"
if [ "$1" != --serve ]; then
  "$@"
  exit
fi

echo "$TEST_DATABASE_URL"
while read -r order; do
  if [ "$order" = crash ]; then pg pg_ctl stop -m immediate; else start; fi
  echo done
done
