import { promisify } from "node:util";
import { STATUS_BY_CODE } from "@goodturn/rules/refusals";
import express from "express";
import { parseInput } from "../errors.js";
import { explainFailure } from "./failures.js";

const readForm = promisify(express.urlencoded({ limit: "2kb" }));

/** The `handle` of a web form. If `submit` refuses, `formPage` is shown again with what was typed and a `problem`. */
export const answerForm =
    (schema, submit, formPage) =>
    async (context, { request }) => {
        try {
            await readForm(request, request.res);
            return await submit(context, parseInput(schema, request.body ?? {}));
        } catch (error) {
            const { code, message, details } = explainFailure(context, error);
            const [problem = message] = Object.values(details.fields ?? {});
            return { ...formPage({ ...request.body, problem }), status: STATUS_BY_CODE[code] };
        }
    };
