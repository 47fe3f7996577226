import { openContext } from "../context.js";
import { createLog } from "../log.js";
import { productionParts } from "../productionParts.js";
import { readDatabaseSettings } from "../settings.js";
import { COMMANDS } from "./commands.js";

const usageOf = ({ name, operands, summary }) => `  ${[name, ...operands].join(" ").padEnd(26)}${summary}`;

async function runCommand(name, ...operands) {
    const command = COMMANDS.find((candidate) => candidate.name === name);
    if (command?.operands.length !== operands.length) {
        throw new Error(["Usage: npm run admin -- COMMAND", ...COMMANDS.map(usageOf)].join("\n"));
    }
    if (command.runAlone) return command.runAlone(process.env);

    const context = await openContext(
        command.needsAllSettings
            ? productionParts(process.env)
            : { settings: readDatabaseSettings(process.env), log: createLog() },
    );
    try {
        return await command.run(context, ...operands);
    } finally {
        await context.close();
    }
}

try {
    console.log(await runCommand(...process.argv.slice(2)));
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
