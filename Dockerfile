FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
# Installs the workspace, builds the web app and the server, and packs them.
RUN npm pack \
  && npm install --global --prefix /opt/festival-schedule ./festival-schedule-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/festival-schedule /opt/festival-schedule
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/festival-schedule/bin:$PATH \
  NODE_ENV=production \
  HOST=0.0.0.0 \
  PORT=8787 \
  DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8787
HEALTHCHECK --interval=30s --timeout=10s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
CMD ["festival-schedule", "serve"]
