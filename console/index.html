<!doctype html><title>Staff console</title>
<div id="root"></div>
<script type="module" src="/src/main.tsx"></script>
