# One server and its PostgreSQL, behind a proxy on the host. The steps are in docs/deploying.md.
# No container engine has run this file or the Dockerfile.
name: sayworth

x-sayworth: &sayworth
  build: .
  init: true
  # The owner of ./service, which holds sayworth.env and sayworth.yaml.
  user: ${SERVICE_USER:-1000:1000}
  volumes:
    - ./service:/service
  environment:
    DATABASE_URL: postgres://sayworth:${POSTGRES_PASSWORD:?}@database/sayworth
    # Requests to a published port arrive from the network's gateway.
    TRUSTED_PROXIES: 172.28.40.1

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: sayworth
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username sayworth
      interval: 2s
      retries: 30

  migrate:
    <<: *sayworth
    command: migrate
    depends_on:
      database:
        condition: service_healthy

  server:
    <<: *sayworth
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:4000:4000
    depends_on:
      migrate:
        condition: service_completed_successfully

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.40.0/24
          gateway: 172.28.40.1

volumes:
  database:
