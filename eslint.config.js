const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const oxlint = require("./.oxlintrc.json");

// Each layer may import those after it, and none before it.
const APP_LAYERS = [["app"], ["components"], ["hooks"], ["context", "stores"], ["utils"]];
const SERVER_LAYERS = [
    ["server/routes", "server/socket", "server/jobs", "server/admin"],
    ["server/http"],
    ["server/actions"],
    ["server/presenters", "server/db"],
];
const APP = [...APP_LAYERS.flat(), "services", "index.js", "Goodturn.jsx"];
const PRODUCT = [...APP, "server", "rules"];

const forbid = (target, from, message) => ({ target, from, message });

const downwardsOnly = (layers) =>
    layers
        .slice(1)
        .map((layer, index) => forbid(layer, layers.slice(0, index + 1).flat(), "Import downwards."));

const BOUNDARIES = [
    ...downwardsOnly(APP_LAYERS),
    ...downwardsOnly(SERVER_LAYERS),
    forbid(APP_LAYERS.flat(), ["services"], "Services arrive through context or as arguments."),
    forbid(["services"], APP_LAYERS.slice(0, -1).flat(), "Services use only utils/ and rules/."),
    forbid(SERVER_LAYERS.slice(1).flat(), ["server/adapters"], "Adapters arrive as arguments."),
    forbid(APP, ["server"], "The app and the server share only rules/."),
    forbid(["server"], APP, "The app and the server share only rules/."),
    forbid(["rules"], [...APP, "server"], "The rules import nothing of ours."),
    forbid(PRODUCT, ["dev", "test", "bench"], "The product works with these folders deleted."),
    forbid(["dev"], ["test", "bench"], "Tests and benchmarks use dev/, not the other way round."),
];

// Node and Chromium have all of these, so no test would miss them.
const NOT_IN_HERMES = [
    "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|isWellFormed|toWellFormed)$/]",
    "MemberExpression[property.name=/^(formatRange|formatToParts|isSubsetOf|isDisjointFrom)$/]",
    "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
].map((selector) => ({ selector, message: "Hermes, which runs the app on phones, may lack this." }));

module.exports = defineConfig([
    globalIgnores(["**/.expo", ".tmp", "dist", "android", "ios"]),
    expo,
    {
        rules: {
            // These read every file that is imported, which Oxlint does far faster.
            ...Object.fromEntries(Object.keys(oxlint.rules).map((rule) => [rule, "off"])),
            // So does this, only to object to calls such as `NetInfo.configure`, which libraries' own docs make.
            "import/no-named-as-default-member": "off",
            "import/no-restricted-paths": ["error", { zones: BOUNDARIES }],
            "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
            "no-var": "error",
            "object-shorthand": "error",
            "prefer-const": "error",
            eqeqeq: "error",
        },
    },
    {
        files: [...APP_LAYERS.flat(), "services", "rules"].map((folder) => `${folder}/**`),
        rules: {
            "no-restricted-syntax": ["error", ...NOT_IN_HERMES],
            "no-restricted-imports": [
                "error",
                {
                    name: "react-native",
                    importNames: ["KeyboardAvoidingView", "Modal"],
                    message: "Use the kit's Screen, Sheet or ModalWindow, which allow for both phones' ways.",
                },
                { name: "swr/immutable", message: "Metro answers this with a second copy of SWR." },
            ],
        },
    },
    { files: ["components/kit/ModalWindow.jsx"], rules: { "no-restricted-imports": "off" } },
    {
        files: ["server/**", "dev/**", "test/**", "bench/**", "*.config.js"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["test/{app,client}/**", "test/support/{app,client}/**"],
        languageOptions: { globals: globals.jest },
    },
    {
        files: ["server/db/migrations/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: [{ regex: "^(?!sequelize$)", message: "A released migration never changes." }] },
            ],
        },
    },
]);
