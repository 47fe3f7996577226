import { fireEvent, screen } from "@testing-library/react-native";
import { passTime } from "./openApp";

// What a member does with a finger. Each waits for the app to answer.

async function tap(element) {
    fireEvent.press(element);
    await passTime();
}

export const button = (name) => screen.getByRole("button", { name });

export const press = (name) => tap(button(name));

/** For a name that is there twice, as when a sheet repeats the button that opened it. */
export const pressLast = (name) => tap(screen.getAllByRole("button", { name }).at(-1));

export const choose = (name) => tap(screen.getByRole("radio", { name }));

export const toggle = (name) => tap(screen.getByRole("switch", { name }));

export async function fill(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await passTime();
}
