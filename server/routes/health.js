export const healthRoutes = [
    {
        method: "GET",
        path: "/health",
        access: "anyone",
        handle: ({ db }) => db.sequelize.authenticate().then(() => ({ status: "ok" })),
    },
];
