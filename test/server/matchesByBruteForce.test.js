import assert from "node:assert/strict";
import { publicPoint } from "@goodturn/rules/geohash";
import * as fc from "fast-check";
import { test } from "mocha";
import { anyBearing, anyCentre, greatCircleKm, travel } from "../support/geometry.js";
import { SERVICES, swapOf } from "../support/matches.js";
import { joinStreet } from "../support/members.js";
import { idsOf } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const MEMBER_COUNT = 7;

const server = await serverForFile();
const members = await joinStreet(server, MEMBER_COUNT);

const mostly = (usual, ...rare) => fc.constantFrom(...Array(6 * rare.length).fill(usual), ...rare);
const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count });
const anyMember = fc.nat(MEMBER_COUNT - 1);
const anyService = fc.constantFrom(...Object.keys(SERVICES).slice(1));

const anyWorld = fc.noBias(
    fc.record({
        centre: anyCentre,
        people: exactly(
            MEMBER_COUNT,
            fc.record({
                metres: fc.nat(3500),
                bearing: anyBearing,
                radiusKm: fc.constantFrom(1, 3, 5, 5, 10, 10),
                atHome: fc.boolean(),
                status: mostly("active", "suspended"),
            }),
        ),
        swaps: exactly(
            18,
            fc.record({
                by: anyMember,
                gives: anyService,
                wants: anyService,
                flaw: mostly(null, { isHidden: true }, { stage: "matched" }, { expiresAt: new Date(0) }),
            }),
        ),
        blocks: fc.uniqueArray(fc.tuple(anyMember, anyMember), { maxLength: 3, selector: String }),
    }),
);

/** Stores the world in place of the last one, and returns its swaps with all that is true of them. */
async function build({ centre, people, swaps, blocks }) {
    const { Allowance, Block, Member, Post } = server.db;
    for (const Model of [Post, Block, Allowance]) await Model.destroy({ where: {} });
    await Member.update({ status: "active" }, { where: {} });

    const places = people.map(({ metres, bearing, atHome }) => ({
        ...travel(centre, metres / 1000, bearing),
        atHome,
    }));
    await Promise.all(
        members.map((member, by) => member.update({ ...places[by], radiusKm: people[by].radiusKm })),
    );
    const built = await Promise.all(
        swaps.map(async (swap) => {
            const { id } = await members[swap.by].publish(swapOf(swap.gives, swap.wants));
            if (swap.flaw) await Post.update(swap.flaw, { where: { id } });
            return { id, ...swap, ...people[swap.by], ...publicPoint(places[swap.by]) };
        }),
    );

    for (const [by, { status }] of people.entries())
        await Member.update({ status }, { where: { id: members[by].id } });
    await Block.bulkCreate(
        blocks
            .filter(([one, other]) => one !== other)
            .map(([one, other]) => ({
                blockerId: members[one].id,
                blockedId: members[other].id,
                createdAt: new Date(),
            })),
    );
    return built;
}

/** Tries every pair and every trio, knowing each swap's services rather than reading them. */
function bruteForce(own, swaps, blocks) {
    const open = swaps.filter(({ flaw, status }) => !flaw && status === "active");
    const mayMeet = (a, b) =>
        a.by !== b.by && !blocks.some((pair) => pair.includes(a.by) && pair.includes(b.by));
    const reaches = (a, b) => mayMeet(a, b) && greatCircleKm(a, b) <= a.radiusKm;
    const supplies = (a, b) => a.gives === b.wants;
    const isLeg = (a, b) => supplies(a, b) && reaches(a, b) && reaches(b, a);

    const found = [];
    for (const supplier of open.includes(own) ? open : []) {
        if (supplies(supplier, own) && reaches(own, supplier)) {
            found.push(`${supplies(own, supplier) ? "two-way" : "one-way"} ${supplier.id}`);
        }
        for (const receiver of open) {
            if (isLeg(own, receiver) && isLeg(receiver, supplier) && isLeg(supplier, own)) {
                found.push(`ring ${supplier.id},${receiver.id}`);
            }
        }
    }
    return found.sort();
}

test("matches and rings equal a brute-force search, anywhere on Earth", async () => {
    const seen = { "two-way": 0, ring: 0, "one-way": 0 };

    async function check(world) {
        const swaps = await build(world);
        await Promise.all(
            swaps.map(async (own) => {
                const matches = await members[own.by].getAll(`/posts/${own.id}/matches?limit=4`);
                const found = matches.map(({ kind, posts }) => `${kind} ${idsOf(posts)}`);
                assert.deepEqual(found.sort(), bruteForce(own, swaps, world.blocks));
                matches.forEach(({ kind }) => seen[kind]++);
            }),
        );
    }
    await fc.assert(fc.asyncProperty(anyWorld, check), { seed: 2027, numRuns: 25, endOnFailure: true });

    assert.ok(Math.min(...Object.values(seen)) >= 50, `Too few to prove much: ${JSON.stringify(seen)}`);
});
