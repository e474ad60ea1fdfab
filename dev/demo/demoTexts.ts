export const DEPLOY_SCRIPT = `#!/usr/bin/env bash
# Unpacks a release, migrates the database and switches the "current" link.
set -euo pipefail

version=\${1:-2.14.0}
release=/var/www/app/releases/$(date +%F)

echo "[1/3] Unpacking release $version"
mkdir -p "$release"
unzip -q "release-$version.zip" -d "$release"

echo "[2/3] Running migrations"
"$release/bin/migrate" --config /var/www/app/config/production.json

echo "[3/3] Reloading nginx"
ln -sfn "$release" /var/www/app/current
sudo systemctl reload nginx
`;

export const COMPOSE_FILE = `services:
  web:
    image: registry.example.test/app:2.14.0
    restart: unless-stopped
    ports:
      - "8080:8080"
    env_file: .env
  cache:
    image: redis:7-alpine
`;

export const NGINX_CONFIG = `server {
    listen 443 ssl;
    server_name app.example.test;

    location / {
        proxy_pass http://127.0.0.1:8080;
        proxy_set_header Host $host;
    }
}
`;

export const APP_README = `# app

Run ./deploy.sh VERSION to publish a release. To roll back, point "current" at an older release.
`;

export const APP_LOG = `09:38:02 INFO listening on :8080
09:38:09 WARN slow query 812ms
09:38:11 INFO GET /health 200
`;

/** Two shapes on a 320x180 ground. */
export const COVER_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAUAAAAC0AgMAAACYih2CAAAACVBMVEUcHB5asP+3nP+GUnwoAAABM0lEQVRo3u2ZSw6CMBRFgcRJ527CVbgEBrAflsKw6SqNMWp/kmd5apFzpiQn3D4C9LZpAAAAAAAAAOBfOI4eydWTc2t8idFdmd7xtaFv7OP7u/KO8BAJB/+iufmcLU8cZnZ3puLEQWbzEFod4ekhdMVL6C9i9/S5uXgJvUU0nlCcOfWN50xieeYFoZ9YnLnNCPtMYnHmJWGQWJp5SRj6hM+2uvCQEQ65mUinsiA0kdCuFUYzEU7lm8LYJ5vKa2GXCOfKhCYR2sqEyZBlY96yMPWJHsQNC7uMcEb4W6HJCC1ChAg/LeT1VaFwh9/lPf591f9LXP+2Qn0ntYHNo/p+uWxHX3+J8dXepqhZUu++9Ns59f5QveFU72DVW2L1Hlu/aVc/C1A/rdA/TwEAAAAAAAAAXS5CqFdkbjhkuQAAAABJRU5ErkJggg==';

export const COMMAND_OUTPUTS = {
  './deploy.sh': [
    '\x1b[90m[1/3]\x1b[0m Unpacking release 2.14.0',
    '\x1b[90m[2/3]\x1b[0m Running migrations',
    '\x1b[90m[3/3]\x1b[0m Reloading nginx',
    '\x1b[32mDeployed in 8.2s\x1b[0m',
  ].join('\n'),
  'tail -3 logs/app.log': APP_LOG.trimEnd()
    .replaceAll('INFO', '\x1b[34mINFO\x1b[0m')
    .replaceAll('WARN', '\x1b[33mWARN\x1b[0m'),
  uptime: ' 09:41:07 up 42 days,  3:12,  1 user,  load average: 0.21, 0.17, 0.12',
};
