# The two secrets come from `.env`; docs/deploying.md shows how to make it.
services:
  server:
    build: .
    restart: unless-stopped
    init: true
    # Longer than the server takes to finish open requests.
    stop_grace_period: 30s
    ports:
      - "127.0.0.1:${PORT:-8787}:8787"
    environment:
      DATABASE_URL: postgres://festivals:${POSTGRES_PASSWORD:?Set it in .env}@database/festivals
      SIGNING_SECRET: ${SIGNING_SECRET:?Set it in .env}
      PUBLIC_URL: ${PUBLIC_URL:-}
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-0}
    volumes:
      - media:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: festivals
      POSTGRES_DB: festivals
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # By TCP, since the first start runs a temporary server on the socket alone.
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=festivals"]
      interval: 5s
      retries: 20

volumes:
  media:
  database:
