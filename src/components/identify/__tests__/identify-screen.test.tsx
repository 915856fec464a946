import type { FakeResponse } from "@dev/testing/fake-api";
import { pressControl, renderApp, setOnline } from "@dev/testing/render-app";
import { createTestPermission, createTestPhotos } from "@dev/testing/test-photos";
import { CameraView } from "expo-camera";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import type { Suggestion } from "@/api/generated-types";
import type { PhotoService } from "@/services/photos";
import { deviceSystem } from "@/services/system";

const ballPython: Suggestion = {
  speciesId: "python-regius",
  speciesName: "Ball Python",
  scientificName: "Python regius",
  group: "snakes",
  confidence: 0.9,
  confidenceLabel: "likely",
  isVenomous: false,
};
const adder: Suggestion = {
  ...ballPython,
  speciesId: null,
  speciesName: "Adder",
  scientificName: "Vipera berus",
  isVenomous: true,
};

async function renderIdentify(photos: Partial<PhotoService> = {}) {
  const identify = jest.fn(async (): Promise<FakeResponse> => ({ data: [ballPython] }));
  const openAppSettings = jest.fn();
  await renderApp("/identify", {
    routes: { "POST /identify": identify },
    services: { photos: createTestPhotos(photos), system: { ...deviceSystem, openAppSettings } },
  });
  return { identify, openAppSettings };
}

async function pickPhotoWithResponse(response: FakeResponse) {
  const { identify } = await renderIdentify();
  identify.mockResolvedValueOnce(response);
  await pressControl("Pick from library");
}

async function startCamera() {
  await screen.findByLabelText("Take photo");
  const [cameraView] = screen.container.queryAll(({ props }) => props.onCameraReady && props.onMountError);
  await act(async () => cameraView!.props.onCameraReady());
}

afterEach(() => jest.restoreAllMocks());

describe("permissions", () => {
  it("offers the library and a Settings link when the camera is denied", async () => {
    const { openAppSettings } = await renderIdentify({ cameraPermission: createTestPermission("denied") });
    await pressControl("Open Settings");
    expect(openAppSettings).toHaveBeenCalled();
    await pressControl("Pick from library");
    expect(await screen.findByText("Ball Python")).toBeOnTheScreen();
  });

  it("shows the camera after the keeper allows it", async () => {
    await renderIdentify();
    await pressControl("Use the camera");
    expect(await screen.findByLabelText("Take photo")).toBeOnTheScreen();
  });

  it("shows the camera on return from Settings", async () => {
    const addEventListener = jest.spyOn(AppState, "addEventListener");
    const cameraPermission = createTestPermission("denied");
    await renderIdentify({ cameraPermission });
    await screen.findByText("Camera is off");
    cameraPermission.getStatus = async () => "granted";
    await act(async () =>
      addEventListener.mock.calls.forEach(([type, listener]) => type === "change" && listener("active")),
    );
    expect(await screen.findByLabelText("Take photo")).toBeOnTheScreen();
  });

  it("offers only capture when photo access is denied", async () => {
    await renderIdentify({
      cameraPermission: createTestPermission("granted"),
      libraryPermission: createTestPermission("undetermined", "denied"),
    });
    await pressControl("Pick from library");
    expect(await screen.findByText(/Photo access is off/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Pick from library")).toBeNull();
    expect(screen.getByLabelText("Take photo")).toBeOnTheScreen();
  });

  it("offers only Settings when both are denied", async () => {
    const denied = createTestPermission("denied");
    await renderIdentify({ cameraPermission: denied, libraryPermission: denied });
    expect(await screen.findByText("Camera and photos are off")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Pick from library")).toBeNull();
  });
});

describe("camera", () => {
  it("is unmounted while another tab is active", async () => {
    await renderIdentify({ cameraPermission: createTestPermission("granted") });
    await screen.findByLabelText("Take photo");
    await act(async () => router.navigate("/settings"));
    expect(screen.queryByLabelText("Take photo", { includeHiddenElements: true })).toBeNull();
  });

  it("identifies a captured photo", async () => {
    const picture = { uri: "file:///capture.jpg", width: 4000, height: 3000, format: "jpg" } as const;
    jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue(picture);
    await renderIdentify({ cameraPermission: createTestPermission("granted") });
    await startCamera();
    await pressControl("Take photo");
    expect(await screen.findByText("Ball Python")).toBeOnTheScreen();
  });

  it("reports a failed capture", async () => {
    jest.spyOn(CameraView.prototype, "takePictureAsync").mockRejectedValue(new Error("Capture failed."));
    await renderIdentify({ cameraPermission: createTestPermission("granted") });
    await startCamera();
    await pressControl("Take photo");
    expect(await screen.findByText(/could not be taken/)).toBeOnTheScreen();
  });
});

describe("results", () => {
  it("uploads only the re-encoded photo", async () => {
    const createFormDataFile = jest.fn(createTestPhotos().createFormDataFile);
    await renderIdentify({ createFormDataFile });
    await pressControl("Pick from library");
    await screen.findByText("Ball Python");
    expect(createFormDataFile.mock.calls).toEqual([["file:///original-shrunk.jpg"]]);
  });

  it("opens a suggestion's guide inside the tab", async () => {
    await pickPhotoWithResponse({ data: [ballPython] });
    await pressControl("Ball Python, Python regius, Likely, View guide");
    expect(screen).toHaveSegments(["(tabs)", "(identify)", "species", "[id]"]);
  });

  it("warns about a venomous species that has no guide", async () => {
    await pickPhotoWithResponse({ data: [adder] });
    expect(await screen.findByText("no care guide")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/venomous/);
    expect(screen.queryByText("View guide")).toBeNull();
  });

  it("cautions against handling when no suggestion is venomous", async () => {
    await pickPhotoWithResponse({ data: [ballPython] });
    expect(await screen.findByText(/Never handle an animal/)).toBeOnTheScreen();
  });

  it("keeps the suggestions after a visit to another tab", async () => {
    await pickPhotoWithResponse({ data: [adder] });
    await screen.findByText("Adder");
    await act(async () => router.navigate("/settings"));
    await act(async () => router.navigate("/identify"));
    expect(screen.getByText("Adder")).toBeOnTheScreen();
  });

  it("ignores the late response for a cancelled photo", async () => {
    const { identify } = await renderIdentify();
    const lateResponse = Promise.withResolvers<FakeResponse>();
    identify.mockReturnValueOnce(lateResponse.promise);
    await pressControl("Pick from library");
    await pressControl("Cancel");
    await pressControl("Pick from library");
    await screen.findByText("Ball Python");
    await act(async () => lateResponse.resolve({ data: [adder] }));
    expect(screen.queryByText("Adder")).toBeNull();
  });

  it("says that nothing matched", async () => {
    await pickPhotoWithResponse({ data: [] });
    expect(await screen.findByText("No match")).toBeOnTheScreen();
  });

  it("gives tips for a better photo when nothing matched", async () => {
    await pickPhotoWithResponse({ data: [] });
    await screen.findByText("No match");
    expect(screen.getByText("For a good photo")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it.each([
    [503, "identify_not_set_up", "Identification is not set up"],
    [503, "identify_busy", "Too many photos at once"],
    [422, "corrupt_photo", "This photo cannot be read"],
  ])("explains status %i with code %s", async (status, code, title) => {
    await pickPhotoWithResponse({ status, data: { code } });
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it("retries the same photo after a server error", async () => {
    await pickPhotoWithResponse({ status: 500 });
    await pressControl("Try again");
    expect(await screen.findByText("Ball Python")).toBeOnTheScreen();
  });

  it("uploads nothing when the photo cannot be re-encoded", async () => {
    const { identify } = await renderIdentify({
      shrinkPhoto: () => Promise.reject(new Error("Decoding failed.")),
    });
    await pressControl("Pick from library");
    expect(await screen.findByText("This photo cannot be read")).toBeOnTheScreen();
    expect(identify).not.toHaveBeenCalled();
  });

  it("shows the connection message, and not the previous result, for a photo picked offline", async () => {
    await pickPhotoWithResponse({ data: [adder] });
    await screen.findByText("Adder");
    await setOnline(false);
    await pressControl("Try another photo");
    await pressControl("Pick from library");
    expect(await screen.findByText("You are offline")).toBeOnTheScreen();
    expect(screen.queryByText("Adder")).toBeNull();
  });
});
