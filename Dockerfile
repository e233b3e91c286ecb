FROM node:24-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --omit=dev

FROM node:24-slim
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
RUN ln -s /app/dist/server/cli/main.js /usr/local/bin/sayworth \
  && install -d -o node -g node /service

USER node
WORKDIR /service
ENV NODE_ENV=production HOST=0.0.0.0
EXPOSE 4000
ENTRYPOINT ["sayworth"]
CMD ["serve"]
