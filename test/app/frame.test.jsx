import { screen } from "@testing-library/react-native";
import { OwnBusinessCard } from "../../components/profile/OwnBusinessCard";
import { press } from "../support/app/gestures";
import { createMemoryServer, openApp } from "../support/app/openApp";

jest.mock("../../components/profile/OwnBusinessCard", () => ({ OwnBusinessCard: jest.fn() }));

function openAsMember(url) {
    const server = createMemoryServer();
    return openApp(server, { as: server.addMember(), url });
}

test("an unknown link leads a member back Home", async () => {
    const app = await openAsMember("/no/such/page");
    await press("Back to Goodturn");
    expect(app.pathname()).toBe("/");
});

test("an unknown link leads a visitor to Welcome", async () => {
    const app = await openApp(createMemoryServer(), { url: "/no/such/page" });
    await press("Back to Goodturn");
    expect(app.pathname()).toBe("/welcome");
});

test("a screen that throws gives way to a page that starts the app again", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    OwnBusinessCard.mockImplementation(() => {
        throw new Error("A programmer's message");
    });
    await openAsMember("/profile");
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(screen.queryByText(/programmer/)).toBeNull();

    OwnBusinessCard.mockReset();
    await press("Try again");
    expect(screen.getAllByRole("tab")).toHaveLength(4);
});
